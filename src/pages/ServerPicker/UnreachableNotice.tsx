import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { describeUnreachableServer } from '@/services/api/errorText';
import type { ServerSummary } from '@/services/api/types';
import { tw } from '@/styles/tw';

export function UnreachableNotice({ server }: { server: ServerSummary }) {
  const navigation = useAppNavigation();
  const { title, message } = describeUnreachableServer(server);

  return (
    <Banner icon="cloud-offline-outline" title={title} message={message}>
      <Button
        label="Show what’s on this device"
        variant="secondary"
        shape="chip"
        onPress={() => navigation.goBack()}
        style={tw`mt-1 self-start`}
      />
    </Banner>
  );
}
