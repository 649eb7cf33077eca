import type {CalendarDate} from '@keelmark/core';
import type {ComponentType} from 'react';

export type PdfFailure = 'password_required' | 'password_incorrect' | 'render_failed';

export interface PdfViewProps {
  path: string;
  password?: string;
  /** Scale relative to the fit-to-width size. Pinch zoom applies on top of it. */
  zoom: number;
  backgroundColor: string;
  accessibilityLabel: string;
  /** Called after loading and whenever the visible page changes. `pageNumber` starts at 1. */
  onPageChange: (position: {pageNumber: number; pageCount: number}) => void;
  onFailure: (failure: PdfFailure) => void;
}

export interface HtmlViewProps {
  /** A complete HTML document. It is rendered with scripts and navigation disabled. */
  html: string;
  accessibilityLabel: string;
}

export interface DatePickerProps {
  initialDate: CalendarDate;
  labels: {title: string; confirm: string; cancel: string};
  onConfirm: (date: CalendarDate) => void;
  onCancel: () => void;
}

export interface DeviceViews {
  /** Fills its parent. */
  PdfView: ComponentType<PdfViewProps>;
  /** Fills its parent. */
  HtmlView: ComponentType<HtmlViewProps>;
  /** A modal dialog that is open while mounted. */
  DatePicker: ComponentType<DatePickerProps>;
}
