import { useIsFocused } from '@react-navigation/native';
import { Scanner } from '@/components/scanner/Scanner';
import { useGlobalScan } from '@/hooks/useGlobalScan';

export function ScanTabScreen() {
  return <Scanner isActive={useIsFocused()} onCode={useGlobalScan()} />;
}
