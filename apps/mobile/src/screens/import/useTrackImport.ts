import { router } from 'expo-router';

import { useAction } from '@/hooks/useAction';
import { useServices } from '@/hooks/useServices';
import type { ImportOptions } from '@/store/importStore';

/** Returns a press handler that opens the file picker and then the import screen. */
export function useTrackImport(options?: ImportOptions): () => Promise<void> {
  const { importer, ports } = useServices();
  return useAction(async () => {
    const files = await ports.files.pickFiles();
    if (files.length === 0) return;
    void importer.addFiles(files, options);
    router.navigate('/import');
  }).run;
}
