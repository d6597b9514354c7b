// The form also works without this script.
const passwordInput = document.getElementById('password');
const visibilityButton = document.getElementById('visibility');
const saveButton = document.getElementById('save');

visibilityButton.addEventListener('click', () => {
  const isVisible = passwordInput.type === 'password';
  passwordInput.type = isVisible ? 'text' : 'password';
  visibilityButton.setAttribute('aria-pressed', String(isVisible));
});

// A second tap would find the link used, and hide that the first one succeeded.
passwordInput.form.addEventListener('submit', () => (saveButton.disabled = true));
window.addEventListener('pageshow', () => (saveButton.disabled = false));
