import { normalizeDashes, removeWhitespace } from './text';

/** Converts a printed number such as `№ 2611/ 00012345` to `2611-00012345`. */
export function normalizeLookupNumber(text: string): string {
  return normalizeDashes(removeWhitespace(text))
    .toUpperCase()
    .replace(/№|СЕРИЯ/g, '')
    .replace(/\//g, '-');
}

/** «0000 1111 2222 3333 4444» */
export function formatParticipantNumber(participantNumber: string): string {
  return participantNumber.replace(/\d{4}(?=\d)/g, '$& ');
}
