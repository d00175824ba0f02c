import express, { Router } from 'express';

import { PUBLIC_DIRECTORY } from '../../publicDirectory';
import { englishTexts } from './englishTexts';
import { hindiTexts } from './hindiTexts';
import { renderPrivacyPage } from './renderPrivacyPage';

/** Serves the privacy policy and the account deletion form, whose URLs the app stores require. */
export function createPrivacyRouter(contactEmail: string): Router {
  const router = Router();

  router.get('/privacy', (request, response) => {
    const texts = request.query.lang === 'hi' ? hindiTexts : englishTexts;

    response.send(renderPrivacyPage(texts, contactEmail));
  });

  router.use('/public', express.static(PUBLIC_DIRECTORY));

  return router;
}
