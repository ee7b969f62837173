import type { UseFormReturn } from 'react-hook-form';

import type { Message } from '@/components/core/InlineMessage';
import type { HubCredentials } from '@/runtime/connectionActions';

export interface ConnectFieldProps {
  form: UseFormReturn<HubCredentials>;
  error: Message | undefined;
  readOnly: boolean;
  onSubmitEditing: () => void;
}
