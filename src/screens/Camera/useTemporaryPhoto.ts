import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useServices } from '../../libs/hooks/useAppStore';
import { ignoreError } from '../../libs/utils/ignoreError';

interface TemporaryPhoto {
  photoUri: string | null;
  setPhotoUri: (photoUri: string | null) => void;
  /** Leaves the deletion of the current file to the caller. */
  releasePhoto: () => void;
}

/** Owns the camera's temporary file, and deletes it when it is replaced or the screen closes. */
export function useTemporaryPhoto(): TemporaryPhoto {
  const { photoStorage } = useServices();
  const [photoUri, setDisplayedUri] = useState<string | null>(null);
  const ownedUriRef = useRef<string | null>(null);
  const isMountedRef = useRef(false);

  function deleteOwnedFile(): void {
    if (ownedUriRef.current !== null) {
      photoStorage.deleteTemporaryPhoto(ownedUriRef.current).catch(ignoreError);
    }
  }

  const handleUnmount = useEffectEvent(deleteOwnedFile);
  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
      handleUnmount();
    };
  }, []);

  return {
    photoUri,
    setPhotoUri(uri) {
      deleteOwnedFile();
      ownedUriRef.current = uri;
      setDisplayedUri(uri);
      // The camera can finish writing the file after the screen has closed.
      if (!isMountedRef.current) {
        deleteOwnedFile();
      }
    },
    releasePhoto() {
      ownedUriRef.current = null;
    },
  };
}
