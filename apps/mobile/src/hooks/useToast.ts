import type { Toast } from '@/store/toastStore';

import { useServices } from './useServices';

export function useToast(): (toast: Toast) => void {
  return useServices().toastStore.getState().showToast;
}
