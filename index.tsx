import { registerRootComponent } from 'expo';

import { createNativeServices } from '@/platform/nativeServices';
import { Root } from '@/Root';
import { createRuntime } from '@/runtime/runtime';

const runtime = createRuntime(createNativeServices());

registerRootComponent(() => <Root runtime={runtime} />);
