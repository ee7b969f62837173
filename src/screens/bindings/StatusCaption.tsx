import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import Clock from 'lucide-react-native/icons/clock';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Unplug from 'lucide-react-native/icons/unplug';
import type { ReactElement } from 'react';

import { IconCaption } from '@/components/core/IconCaption';

import type { BindingStatus } from './bindingStatus';

const ICON_PROPS = {
  saved: { icon: CircleCheck, iconColor: 'success' },
  skipped: { icon: TriangleAlert, iconColor: 'warning' },
  failed: { icon: CircleAlert, iconColor: 'error' },
  waiting: { icon: Clock, iconColor: 'neutral' },
  unavailable: { icon: Unplug, iconColor: 'warning' },
  disabled: { icon: CirclePause, iconColor: 'neutral' },
} as const;

interface StatusCaptionProps {
  status: BindingStatus;
  isCentered?: boolean;
}

export function StatusCaption({ status, isCentered }: StatusCaptionProps): ReactElement {
  return <IconCaption {...ICON_PROPS[status.kind]} text={status.text} isCentered={isCentered} />;
}
