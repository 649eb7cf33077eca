import type {enums} from '@i18n/en/enums';
import type {Tone} from '@theme/theme';

/** Outlines on a 12 by 12 grid, so that a state never depends on colour alone. */
const SHAPES = {
  triangle: 'M6 0.8 11.8 11H0.2Z',
  diamond: 'M6 0 12 6 6 12 0 6Z',
  hourglass: 'M1.5 1H10.5L7 6 10.5 11H1.5L5 6Z',
  disc: 'M6 1a5 5 0 1 0 0 10A5 5 0 0 0 6 1Z',
  ring: 'M6 1a5 5 0 1 0 0 10A5 5 0 0 0 6 1ZM6 3a3 3 0 1 1 0 6A3 3 0 0 1 6 3Z',
  pause: 'M2 1H5V11H2ZM7 1H10V11H7Z',
  cross: 'M2.6 1 6 4.4 9.4 1 11 2.6 7.6 6 11 9.4 9.4 11 6 7.6 2.6 11 1 9.4 4.4 6 1 2.6Z',
  square: 'M1.5 1.5H10.5V10.5H1.5Z',
  dash: 'M1 4.8H11V7.2H1Z',
};

export type BadgeState = keyof typeof enums.state;

export const STATE_STYLES: Record<BadgeState, {tone: Tone; shape: string}> = {
  overdue: {tone: 'red', shape: SHAPES.triangle},
  in_window: {tone: 'blue', shape: SHAPES.diamond},
  due_soon: {tone: 'amber', shape: SHAPES.hourglass},
  ok: {tone: 'green', shape: SHAPES.disc},
  in_class: {tone: 'green', shape: SHAPES.disc},
  suspended: {tone: 'red', shape: SHAPES.pause},
  withdrawn: {tone: 'red', shape: SHAPES.cross},
  expired: {tone: 'red', shape: SHAPES.square},
  replaced: {tone: 'grey', shape: SHAPES.square},
  no_expiry: {tone: 'grey', shape: SHAPES.dash},
  no_due_date: {tone: 'grey', shape: SHAPES.dash},
  no_due_dates: {tone: 'grey', shape: SHAPES.dash},
  done_until_renewal: {tone: 'grey', shape: SHAPES.disc},
  no_class: {tone: 'grey', shape: SHAPES.dash},
  open: {tone: 'amber', shape: SHAPES.ring},
  cleared: {tone: 'grey', shape: SHAPES.disc},
  completed: {tone: 'green', shape: SHAPES.disc},
  partial: {tone: 'amber', shape: SHAPES.ring},
  postponed: {tone: 'amber', shape: SHAPES.pause},
  draft: {tone: 'amber', shape: SHAPES.ring},
  published: {tone: 'green', shape: SHAPES.disc},
};
