import type { UseFormReturn } from 'react-hook-form';

import type { Message } from '@/components/core/InlineMessage';
import type { HubCredentials } from '@/runtime/createConnectionActions';

export interface ConnectFieldProps {
  form: UseFormReturn<HubCredentials>;
  error: Message | undefined;
  readOnly: boolean;
  onSubmitEditing: () => void;
}
