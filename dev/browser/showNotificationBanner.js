/** A phone's banner also hides itself; a permanent one would cover the screen's header. */
const VISIBLE_DURATION_MS = 10_000;

const BANNER_STYLE = `
  position: fixed; top: 8px; left: 50%; z-index: 10000; transform: translateX(-50%);
  width: min(374px, calc(100vw - 16px)); padding: 12px 16px; border: 0; border-radius: 18px;
  background: #2c2c2e; color: #fff; box-shadow: 0 6px 24px rgb(0 0 0 / 30%);
  font: 14px/20px system-ui, sans-serif; text-align: left; cursor: pointer;`;

const LINE_STYLE = 'display: block; overflow: hidden; text-overflow: ellipsis; white-space: nowrap';

function createLine(tagName, text) {
  const line = document.createElement(tagName);
  line.style.cssText = LINE_STYLE;
  line.textContent = text;
  return line;
}

/** Draws a notification above the app, outside its root element, and returns the banner element. */
export function showNotificationBanner({ title, subtitle, body }, onClick) {
  const banner = document.createElement('button');
  banner.dataset.testid = 'notification';
  banner.style.cssText = BANNER_STYLE;
  banner.append(
    createLine('strong', title),
    createLine('span', subtitle),
    createLine('span', body),
  );
  banner.addEventListener('click', onClick);
  document.body.append(banner);
  setTimeout(() => banner.remove(), VISIBLE_DURATION_MS);
  return banner;
}
