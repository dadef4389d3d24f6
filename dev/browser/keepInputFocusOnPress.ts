/** On a phone, pressing a button leaves the focus in a text field. A browser would move it. */
export function keepInputFocusOnPress(): void {
  document.addEventListener('mousedown', (event) => {
    const isControl =
      event.target instanceof Element && event.target.closest('button, [role=radio]');
    if (isControl) event.preventDefault();
  });
}
