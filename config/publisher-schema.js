// JavaScript because Expo transpiles app.config.ts but not the files that it imports.
const { z } = require("zod");

exports.publisherSchema = z.object({
  supportEmail: z.email(),
  privacyUrl: z.httpUrl(),
  termsUrl: z.httpUrl(),
});
