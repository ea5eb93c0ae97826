const BANNER_DURATION_MS = 20_000;

export const hideSystemBanner = (): void =>
  document.querySelector('.system-banner')?.remove();

/** Imitates a notification banner of the phone's operating system. */
export const showSystemBanner = (
  title: string,
  text: string,
  onPress?: () => void,
  durationMs = BANNER_DURATION_MS,
): void => {
  hideSystemBanner();
  const heading = document.createElement('strong');
  heading.textContent = title;
  const banner = document.createElement('button');
  banner.className = 'system-banner';
  banner.append(heading, text);
  banner.addEventListener('click', () => {
    banner.remove();
    onPress?.();
  });
  document.body.append(banner);
  setTimeout(() => banner.remove(), durationMs);
};
