import { useEffect } from 'react';
import { Keyboard } from 'react-native';
import { create } from 'zustand';

/** The sheets that show, from back to front. */
const useStack = create(() => ({ ids: [] as string[] }));

export function useSheetShowing(): boolean {
  return useStack(({ ids }) => ids.length > 0);
}

/** Puts a sheet on top of the others while it shows, and tells whether it is still there. */
export function useFrontOfStack(id: string, showing: boolean): boolean {
  useEffect(() => {
    if (!showing) return undefined;
    Keyboard.dismiss();
    useStack.setState(({ ids }) => ({ ids: [...ids, id] }));
    return () =>
      useStack.setState(({ ids }) => ({
        ids: ids.filter((other) => other !== id),
      }));
  }, [id, showing]);

  return useStack(({ ids }) => ids.at(-1) === id);
}
