import { tz } from '@date-fns/tz';
import { format } from 'date-fns/format';
import type { Dossier } from '../dossier';

/** An instant on the agency's own clock. */
export const localTime = ({ agency }: Dossier, at: string | Date): string =>
  format(at, 'd MMM yyyy, h:mm aaa', { in: tz(agency.timeZone) });
