import { type Href, useRouter } from 'expo-router';
import type { ReactElement } from 'react';

import { ListRow } from '@/components/core/ListRow';
import type { ListRowContentProps } from '@/components/core/ListRowContent';

interface NavigationRowProps extends ListRowContentProps {
  href: Href;
}

/** A list row that opens another screen. */
export function NavigationRow({ href, ...contentProps }: NavigationRowProps): ReactElement {
  const router = useRouter();
  return <ListRow hasChevron {...contentProps} onPress={() => router.navigate(href)} />;
}
