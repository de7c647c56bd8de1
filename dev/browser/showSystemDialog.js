function createElement(tagName, textContent) {
  return Object.assign(document.createElement(tagName), { textContent });
}

/**
 * Stands in for a system screen that a desktop browser lacks. It shows a dialog named `title` with
 * the `content` that the phone would receive.
 */
export function showSystemDialog({ title, description, content }) {
  const dialog = document.createElement('dialog');
  dialog.className = 'system-dialog';
  dialog.setAttribute('aria-label', title);
  dialog.addEventListener('close', () => dialog.remove());

  const closeButton = createElement('button', 'Close');
  closeButton.addEventListener('click', () => dialog.close());

  dialog.append(
    createElement('h2', title),
    createElement('p', description),
    createElement('blockquote', content),
    closeButton,
  );
  document.body.append(dialog);
  dialog.showModal();
}
