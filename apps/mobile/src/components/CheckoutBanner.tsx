import { faCircleInfo } from '@fortawesome/free-solid-svg-icons/faCircleInfo';
import { faTriangleExclamation } from '@fortawesome/free-solid-svg-icons/faTriangleExclamation';
import type { ReactElement } from 'react';
import type { CheckoutNotice } from '../utils/subscription.utils';
import { Banner } from './Banner';

const ICONS = {
  warning: faCircleInfo,
  danger: faTriangleExclamation,
};

export function CheckoutBanner({
  tone,
  message,
}: CheckoutNotice): ReactElement {
  return <Banner icon={ICONS[tone]} tone={tone} message={message} />;
}
