import { useMutation } from '@tanstack/react-query';
import { PermissionStatus, useMediaLibraryPermissions } from 'expo-image-picker';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { toRefusal, type Refusal } from '@/domain/core/refusal';
import { pickImages, type PickOptions } from '@/utility/pickImages';

export interface ImagePicker {
  openLibrary(options: PickOptions): void;
  isPermissionDenied: boolean;
  isPending: boolean;
  error: Refusal | null;
}

/** Calls `onPick` with the data URLs of the chosen photos, unless the user cancels. */
export function useImagePicker(onPick: (dataUrls: string[]) => void): ImagePicker {
  const [permission, requestPermission, refreshPermission] = useMediaLibraryPermissions();

  // The user may change the permission in the system settings while the app is in the background.
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') void refreshPermission();
    });
    return () => subscription.remove();
  }, [refreshPermission]);

  const mutation = useMutation({
    async mutationFn(options: PickOptions) {
      const isGranted = permission?.granted || (await requestPermission()).granted;
      return isGranted ? pickImages(options) : [];
    },
    onSuccess(dataUrls) {
      if (dataUrls.length > 0) onPick(dataUrls);
    },
  });

  return {
    openLibrary: mutation.mutate,
    isPermissionDenied: permission?.status === PermissionStatus.DENIED,
    isPending: mutation.isPending,
    error: mutation.error && toRefusal(mutation.error),
  };
}
