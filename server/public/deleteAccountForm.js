const codeForm = document.getElementById('code-form');
const deletionForm = document.getElementById('deletion-form');
const emailInput = document.getElementById('email');
const codeInput = document.getElementById('code');
const businessNamesInput = document.getElementById('business-names');
const errorMessages = [...document.querySelectorAll('[data-error-code]')];

/** Returns the API's error code, or null on success. */
async function postJson(path, body) {
  try {
    const response = await fetch(path, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify(body),
    });
    return response.ok ? null : (await response.json()).error.code;
  } catch {
    return 'unknown';
  }
}

function findErrorMessage(errorCode) {
  return errorMessages.find((message) => message.dataset.errorCode === errorCode);
}

/** Disables `form` during the request and shows any error. Returns the result of postJson. */
async function submitForm(form, path, body) {
  const button = form.querySelector('button');
  for (const message of errorMessages) {
    message.hidden = true;
  }

  button.disabled = true;
  const errorCode = await postJson(path, body);
  button.disabled = false;

  if (errorCode) {
    const message = findErrorMessage(errorCode) ?? findErrorMessage('unknown');
    message.hidden = false;
    message.scrollIntoView({ block: 'nearest' });
  }
  return errorCode;
}

codeForm.addEventListener('submit', async (event) => {
  event.preventDefault();

  const errorCode = await submitForm(codeForm, '/auth/request', { email: emailInput.value });
  if (!errorCode) {
    deletionForm.hidden = false;
    codeInput.focus();
  }
});

deletionForm.addEventListener('submit', async (event) => {
  event.preventDefault();

  const errorCode = await submitForm(deletionForm, '/auth/delete-account', {
    email: emailInput.value,
    code: codeInput.value,
    businessNames: businessNamesInput.value.split('\n').filter((name) => name.trim()),
  });

  if (errorCode === 'business_name_mismatch') {
    document.getElementById('business-names-label').hidden = false;
    businessNamesInput.focus();
  }
  if (!errorCode) {
    codeForm.hidden = true;
    deletionForm.hidden = true;
    document.getElementById('success').hidden = false;
  }
});
