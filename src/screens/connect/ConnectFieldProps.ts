import type { Control } from 'react-hook-form';

import type { Message } from '@/components/core/InlineMessage';
import type { HubCredentials } from '@/runtime/createConnectionActions';

export interface ConnectFieldProps {
  control: Control<HubCredentials>;
  error: Message | undefined;
  readOnly: boolean;
  onSubmitEditing: () => void;
}
