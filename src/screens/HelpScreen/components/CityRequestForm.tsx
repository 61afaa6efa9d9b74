import {zodResolver} from '@hookform/resolvers/zod';
import Send from 'lucide-react-native/icons/send';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';

import {Button} from '@/components/Button';
import {FormTextField} from '@/components/FormTextField';
import {Section} from '@/components/Section';
import {useGuardedAction} from '@/hooks/useGuardedAction';
import {i18n} from '@/i18n';
import {useServices} from '@/services/ServicesContext';
import {createTextSchema} from '@/utils/createTextSchema';

import {sendCityRequest} from '../sendCityRequest';

const MAX_CITY_LENGTH = 80;

const cityRequestSchema = z.object({
  city: createTextSchema(MAX_CITY_LENGTH).min(
    1,
    i18n.t('help.cityRequest.required'),
  ),
});

export function CityRequestForm() {
  const {t} = useTranslation();
  const services = useServices();
  const runAction = useGuardedAction();
  const {control, handleSubmit} = useForm({
    resolver: zodResolver(cityRequestSchema),
    defaultValues: {city: ''},
  });
  const submitRequest = handleSubmit(({city}) =>
    runAction(
      'help.cityRequest',
      () => sendCityRequest(services, city),
      t('common.openFailed'),
    ),
  );

  return (
    <Section
      title={t('help.cityRequest.title')}
      caption={t('help.cityRequest.caption')}>
      <FormTextField
        control={control}
        name="city"
        label={t('help.cityRequest.label')}
        placeholder={t('help.cityRequest.placeholder')}
        autoCapitalize="words"
        returnKeyType="send"
        onSubmitEditing={() => submitRequest()}
        className="py-1.5"
      />
      <Button
        label={t('help.cityRequest.send')}
        icon={Send}
        variant="tinted"
        size="small"
        onPress={submitRequest}
      />
    </Section>
  );
}
