import { services } from '../../../services';
import type { LocalPhoto } from '../../../services/media';
import { showToast } from '../../../services/toasts';
import { ask, confirm } from '../../../store/prompts';

const SOURCES = [
  {
    source: 'library',
    label: 'Choose from library',
    needs: 'your photos',
    failure: 'That file can’t be opened as a photo. Pick a JPEG or PNG.',
  },
  {
    source: 'camera',
    label: 'Take a photo',
    needs: 'the camera',
    failure: 'The camera gave no photo. Try again, or use your library.',
  },
] as const;

/** Asks "camera or library", and gives the photo, or tells the member why there is none. */
export async function askForPhoto(title: string): Promise<LocalPhoto | null> {
  const choice = await ask({ title, choices: [...SOURCES] });
  if (!choice) return null;

  const { photoPicker } = services();
  const picked = await photoPicker.pick(choice.source).catch(() => {
    showToast({ tone: 'problem', text: choice.failure });
    return null;
  });
  if (picked === 'cancelled') return null;
  if (picked !== 'denied') return picked;

  const wantsSettings = await confirm({
    title: `Allow access to ${choice.needs}`,
    body: `Repfellow isn’t allowed to use ${choice.needs}. Turn that on in your phone’s settings, then try again.`,
    action: 'Open settings',
    kind: 'main',
  });
  if (wantsSettings) await photoPicker.openSettings();
  return null;
}
