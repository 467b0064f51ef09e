import { drawMoon } from '@advent/design/artwork/moon';
import escapeHtml from 'escape-html';
import type { Config } from '../../config';
import type { LegalDocument, LegalSection } from './legal-document';
import { convertToDataUrl, LEGAL_STYLES } from './legal-styles';
import { PRIVACY_POLICY } from './privacy-policy';
import { TERMS_OF_USE } from './terms-of-use';

export const LEGAL_PAGES = [
  { path: '/privacy', document: PRIVACY_POLICY },
  { path: '/terms', document: TERMS_OF_USE },
];

function renderSection({ heading, paragraphs }: LegalSection): string {
  const body = paragraphs.map((paragraph) => `<p>${escapeHtml(paragraph)}</p>`).join('');
  return `<section><h2>${escapeHtml(heading)}</h2>${body}</section>`;
}

function renderContact({ name, email }: Config['operatorContact']): string {
  const operatorSentence = name ? `This service is run by ${escapeHtml(name)}. ` : '';
  const contactSentence = email
    ? `Write to <a href="mailto:${escapeHtml(email)}">${escapeHtml(email)}</a> with any question or request.`
    : 'For any question or request, use the support link on the app’s store page.';
  return `<section><h2>Get in touch</h2><p>${operatorSentence}${contactSentence}</p></section>`;
}

function renderNavigation(currentDocument: LegalDocument): string {
  const links = LEGAL_PAGES.map(({ path, document }) => {
    const currentAttribute = document === currentDocument ? ' aria-current="page"' : '';
    return `<a href="${path}"${currentAttribute}>${escapeHtml(document.title)}</a>`;
  });
  return `<nav aria-label="Legal pages">${links.join('')}</nav>`;
}

export function renderLegalPage(document: LegalDocument, contact: Config['operatorContact']): string {
  const title = escapeHtml(document.title);
  return `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${title}</title>
<link rel="icon" href="${convertToDataUrl(drawMoon())}">
<style>${LEGAL_STYLES}</style>
</head>
<body>
<header>
<div aria-hidden="true">${drawMoon()}</div>
<h1>${title}</h1>
<p>${escapeHtml(document.introduction)}</p>
</header>
<main>
<ul>${document.highlights.map((highlight) => `<li>${escapeHtml(highlight)}</li>`).join('')}</ul>
${document.sections.map(renderSection).join('\n')}
${renderContact(contact)}
</main>
${renderNavigation(document)}
</body>
</html>`;
}
