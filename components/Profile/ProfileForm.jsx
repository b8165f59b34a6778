import { FormikProvider } from 'formik';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ErrorCallout, Footer, FormContent, WriteButton } from '../common';
import BasicFields from './BasicFields';
import ProgressCard from './ProgressCard';
import WorkFields from './WorkFields';

/** `form` comes from `useProfileForm`. `notice` shows above the fields. */
export default function ProfileForm({ form, notice }) {
  const { t } = useTranslation();
  const { formik, fieldScroll, submit, saveError } = form;
  const { scrollRef, contentRef, registerField } = fieldScroll;

  return (
    <FormikProvider value={formik}>
      <FormContent ref={scrollRef}>
        <View ref={contentRef} collapsable={false} className="gap-3">
          {notice}
          <ProgressCard values={formik.values} />
          <BasicFields registerField={registerField} />
          <WorkFields registerField={registerField} />
        </View>
      </FormContent>
      <Footer>
        <ErrorCallout error={saveError} />
        <WriteButton
          label={t('common.save')}
          loading={formik.isSubmitting}
          onPress={submit}
        />
      </Footer>
    </FormikProvider>
  );
}
