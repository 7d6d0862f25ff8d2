import type * as Native from './announce';

// React Native for Web's announceForAccessibility does nothing.
const region = document.body.appendChild(document.createElement('div'));
region.id = 'announcements';
region.setAttribute('aria-live', 'polite');
region.style.cssText = 'position:fixed;width:1px;height:1px;overflow:hidden;clip-path:inset(50%);contain:strict';

export const announce: typeof Native.announce = (text) => {
  region.textContent = text;
};

export const useAlert: typeof Native.useAlert = () => {};
