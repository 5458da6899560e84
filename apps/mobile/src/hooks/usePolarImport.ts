import { useAction, type Action } from './useAction';
import { useServices } from './useServices';

/** Opens the file picker, and calls `onPreviewReady` once the polar file is parsed. */
export function usePolarImport(onPreviewReady: () => void): Action {
  const { ports, polars } = useServices();
  return useAction(async () => {
    const file = await ports.files.pickFile();
    if (!file) return;
    await polars.transfer.previewFile(file);
    onPreviewReady();
  });
}
