import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, Row } from '../layout';
import { Text } from '../text';
import { FieldError } from './FieldError';

export interface FieldProps {
  label: string;
  /** For toolbars: only screen readers get the label. */
  labelHidden?: boolean;
  optional?: boolean;
  hint?: string;
  error?: string;
}

interface FieldFrameProps extends FieldProps {
  /** Given to the error or the hint, so that the control can point at it. */
  noteId?: string;
  children: ReactNode;
}

/** A label above a control, and its error or hint below. */
export function FieldFrame({
  label,
  labelHidden,
  optional,
  hint,
  error,
  noteId,
  children,
}: FieldFrameProps) {
  const { t } = useTranslation();
  return (
    <Column gap="sm">
      {!labelHidden && (
        <Row spread>
          <Text variant="label">{label}</Text>
          {optional && (
            <Text variant="caption" tone="muted">
              {t('common.optional')}
            </Text>
          )}
        </Row>
      )}
      {children}
      <FieldError id={noteId} message={error} />
      {hint && !error ? (
        <Text id={noteId} variant="small" tone="muted">
          {hint}
        </Text>
      ) : null}
    </Column>
  );
}
