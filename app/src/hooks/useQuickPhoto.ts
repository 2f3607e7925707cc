import { useAppNavigation } from './useAppNavigation';

/** Opens the camera for one shot, after which it closes by itself. */
export function useQuickPhoto(itemId: string): () => void {
  const navigation = useAppNavigation();
  return () => navigation.navigate('Camera', { destination: { itemId }, oneShot: true });
}
