import type {DeviceAdapters} from 'platform/deviceAdapters';

const MESSAGE_LIFETIME_MS = 5000;

export function createAnnouncer(): DeviceAdapters['announceMessage'] {
  // Screen readers speak only changes to a live region that already exists.
  const region = document.createElement('div');
  region.className = 'visually-hidden';
  region.setAttribute('aria-live', 'polite');
  document.body.append(region);

  return message => {
    // A new node is spoken even if its text equals the previous message.
    const paragraph = document.createElement('p');
    paragraph.textContent = message;
    region.append(paragraph);
    setTimeout(() => paragraph.remove(), MESSAGE_LIFETIME_MS);
  };
}
