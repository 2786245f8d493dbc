import type { ReactElement } from 'react';
import { MessageView } from '@/components/shared/MessageView';

export function NoReviewsView(): ReactElement {
  return (
    <MessageView
      icon="star-outline"
      title="No reviews yet"
      message="Every review here comes from a customer with a real visit."
    />
  );
}
