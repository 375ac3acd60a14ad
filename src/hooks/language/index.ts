import { useStore } from 'zustand';
import { useApp } from '@/hooks/app';
import type { Wording } from '@/stores/language';

function useWording(): Wording {
  const wording = useStore(useApp().language.store, (state) => state.wording);
  if (!wording) throw new Error('No language is loaded');
  return wording;
}

export const useFormats = () => useWording().formats;

export const useDirection = () => useWording().direction;
