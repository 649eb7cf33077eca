import type {LocalNotification} from '@infra/device/notifications';

const BANNER_DURATION_MS = 5_000;

export function removeBanner() {
  document.querySelector('.notification-banner')?.remove();
}

/** Shows `notification` above the tab bar, replacing the previous banner. */
export function showBanner({title, body}: LocalNotification, onTap: () => void) {
  const openButton = document.createElement('button');
  openButton.textContent = `${title}\n${body}`;
  openButton.addEventListener('click', onTap);

  const dismissButton = document.createElement('button');
  dismissButton.textContent = '×';
  dismissButton.ariaLabel = 'Dismiss notification';

  const banner = document.createElement('section');
  banner.className = 'system-panel notification-banner';
  banner.ariaLabel = 'Notification';
  banner.append(openButton, dismissButton);
  banner.addEventListener('click', () => banner.remove());

  removeBanner();
  document.body.append(banner);
  setTimeout(() => banner.remove(), BANNER_DURATION_MS);
}
