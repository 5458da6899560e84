import { useAction, type Action } from './useAction';
import { useServices } from './useServices';

/** Asks for a polar file and calls `onPreviewReady` once it is read. A refusal shows its cause. */
export function usePolarImport(onPreviewReady: () => void): Action {
  const { ports, polars } = useServices();
  return useAction(async () => {
    const file = await ports.files.pickFile();
    if (!file) return;
    await polars.transfer.previewFile(file);
    onPreviewReady();
  });
}
