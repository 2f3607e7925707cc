import { Scanner, type ScannerWords } from '@/components/scanner/Scanner';
import { presentSheet } from '@/store/sheet.store';

interface ScanOptions extends ScannerWords {
  /** Says why a code will not do. The scanner shows that, and stays open. */
  check?: (text: string) => string | undefined;
}

/** Resolves with the decoded text, or with `null` when the user closes the scanner. */
async function scan({ check, ...words }: ScanOptions = {}): Promise<string | null> {
  const scanned = await presentSheet<string>((close) => {
    async function take(text: string) {
      const message = check?.(text);
      if (message) return { message };
      close(text.trim());
    }
    return <Scanner {...words} onCode={take} onClose={() => close()} />;
  });
  return scanned ?? null;
}

const scanner = { scan };

export const useScanner = () => scanner;
