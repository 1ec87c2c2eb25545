import { SECOND_MS } from '@cityvane/shared';
import {
  createContext,
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { AccessibilityInfo } from 'react-native';
import { Toast, type ToastContent } from '../components/Toast';
import { useRequiredContext } from './useRequiredContext';

export const TOAST_DURATION_MS = 5 * SECOND_MS;

/** Null hides the current toast. */
type ShowToast = (content: ToastContent | null) => void;

const ToastContext = createContext<ShowToast | null>(null);

export function ToastProvider({ children }: PropsWithChildren): ReactElement {
  const [content, setContent] = useState<ToastContent | null>(null);

  useEffect(() => {
    if (!content) {
      return;
    }
    AccessibilityInfo.announceForAccessibility(content.message);
    const timer = setTimeout(
      () => setContent(current => (current === content ? null : current)),
      TOAST_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [content]);

  return (
    <ToastContext value={setContent}>
      {children}
      {content && <Toast {...content} onDismiss={() => setContent(null)} />}
    </ToastContext>
  );
}

export function useShowToast(): ShowToast {
  return useRequiredContext(ToastContext);
}
