import type { z } from "zod";

import { publisherSchema } from "./publisher-schema";

/** The maker's contact address and legal pages, which app.config.ts sets at build time. */
export type Publisher = Readonly<z.infer<typeof publisherSchema>>;

export { publisherSchema };
