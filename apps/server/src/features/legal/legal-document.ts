export interface LegalSection {
  heading: string;
  paragraphs: string[];
}

/** Every string is plain text; the renderer escapes it. */
export interface LegalDocument {
  title: string;
  introduction: string;
  highlights: string[];
  sections: LegalSection[];
}
