import { Banner } from '@/components/ui';

export function FormError({ message }: { message: string | undefined }) {
  if (!message) return null;
  return <Banner tone="danger" icon="alert-circle-outline" message={message} isInset />;
}
