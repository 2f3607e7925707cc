import { type ImportOptions, type ImportProgress, importHindrance } from '@pindocket/contract';
import { keepPreviousData, useMutation, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { previewImport, runImport } from '@/api/transfer.api';
import { useLeaveGuard } from './useLeaveGuard';
import { useRepeatKey } from './useRepeatKey';

/** One file's way into one service: its options, their preview, and the import itself. */
export function useImport(serviceId: string, file: File) {
  const repeatKey = useRepeatKey();
  const [options, setOptions] = useState<ImportOptions>({});
  const [progress, setProgress] = useState<ImportProgress>();
  const upload = { serviceId, file, options };

  const importing = useMutation({
    mutationFn: () => runImport(upload, repeatKey, setProgress),
    onSettled: () => setProgress(undefined),
  });
  const preview = useQuery({
    queryKey: ['import', repeatKey, options],
    queryFn: ({ signal }) => previewImport(upload, signal),
    placeholderData: keepPreviousData,
    // Each preview sends the whole file, so only a change of options asks for another.
    staleTime: 'static',
    gcTime: 0,
  });
  useLeaveGuard(importing.isPending);

  const hindrance = preview.data && importHindrance(preview.data, options);
  // An option, such as an empty sheet, may be what failed.
  const startAgain = () => (Object.keys(options).length > 0 ? setOptions({}) : preview.refetch());
  return { options, setOptions, preview, startAgain, hindrance, importing, progress };
}
