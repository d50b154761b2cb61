import { createElement, useEffect, useImperativeHandle } from 'react';
import type {
  CameraHandle,
  CameraViewProps,
  DatePickerProps,
  MapFrameProps,
  PdfViewProps,
} from '../../src/platform';

// Each is a bare host element: find it by its label, and fire `change`, `message` or `error` on it.

export const DatePicker = ({ label, ...props }: DatePickerProps) =>
  createElement('DatePicker', { ...props, 'aria-label': label });

export const PdfView = ({ label, onError }: PdfViewProps) =>
  createElement('PdfView', { onError, 'aria-label': label });

export const mapFrameOver = (posted: string[]) =>
  function MapFrame({ ref, label, onMessage }: MapFrameProps) {
    useImperativeHandle(ref, () => ({ post: text => posted.push(text) }), []);
    return createElement('MapFrame', { onMessage, 'aria-label': label });
  };

export const cameraViewOver = (camera: CameraHandle) =>
  function CameraView({ ref, active, onReady }: CameraViewProps) {
    useImperativeHandle(ref, () => camera, []);
    useEffect(() => {
      if (active) {
        onReady();
      }
    }, [active, onReady]);
    return null;
  };
