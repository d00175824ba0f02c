import type { PrivacyTexts } from './englishTexts';

function renderSection({ title, points }: PrivacyTexts['sections'][number]): string {
  const items = points.map((point) => `<li>${point}</li>`);

  return `<section><h2>${title}</h2><ul>${items.join('')}</ul></section>`;
}

/** public/deleteAccountForm.js finds these elements by id, and each error by its API error code. */
function renderDeletionForms(form: PrivacyTexts['form']): string {
  const errors = Object.entries(form.errors).map(
    ([code, text]) => `<p class="error" data-error-code="${code}" hidden>${text}</p>`,
  );

  return `
    <form id="code-form" method="post">
      <label>${form.email}<input id="email" type="email" autocomplete="email" required></label>
      <button>${form.getCode}</button>
    </form>
    <form id="deletion-form" method="post" hidden>
      <label>${form.code}<input id="code" inputmode="numeric" autocomplete="one-time-code" required></label>
      <label id="business-names-label" hidden>
        ${form.businessNames}<textarea id="business-names" rows="2"></textarea>
      </label>
      <p>${form.warning}</p>
      <button class="destructive">${form.submit}</button>
    </form>
    <div role="alert">
      ${errors.join('')}
      <p id="success" hidden>${form.success}</p>
    </div>`;
}

/** Nothing is escaped: `texts` are constants, and parseConfig allows no markup in `contactEmail`. */
export function renderPrivacyPage(texts: PrivacyTexts, contactEmail: string): string {
  const { deletion, contact, otherLanguage } = texts;

  return `<!doctype html>
    <html lang="${texts.language}">
      <head>
        <meta charset="utf-8">
        <meta name="viewport" content="width=device-width, initial-scale=1">
        <title>${texts.title} · ${texts.appName}</title>
        <link rel="stylesheet" href="/public/privacy.css">
        <script type="module" src="/public/deleteAccountForm.js"></script>
      </head>
      <body>
        <header>
          <strong>${texts.appName}</strong>
          <a href="?lang=${otherLanguage.code}" lang="${otherLanguage.code}">${otherLanguage.name}</a>
        </header>
        <main>
          <h1>${texts.title}</h1>
          <p>${texts.summary}</p>
          <a href="#delete-account">${deletion.title}</a>
          ${texts.sections.map(renderSection).join('')}
          <section id="delete-account">
            <h2>${deletion.title}</h2>
            <p>${deletion.summary}</p>
            <h3>${deletion.ownerTitle}</h3>
            <p>${deletion.owner}</p>
            <h3>${deletion.phoneTitle}</h3>
            <p>${deletion.phone}</p>
            <h3>${deletion.emailTitle}</h3>
            ${renderDeletionForms(texts.form)}
          </section>
          <section>
            <h2>${contact.title}</h2>
            <p>${contact.summary}</p>
            <a href="mailto:${contactEmail}">${contactEmail}</a>
          </section>
        </main>
      </body>
    </html>`;
}
