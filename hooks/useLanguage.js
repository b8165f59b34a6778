import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { applyLanguage } from '../locales';
import { languageChosen } from '../redux/preferencesSlice';

export default function useLanguage() {
  const dispatch = useDispatch();
  const { i18n } = useTranslation();

  function chooseLanguage(language) {
    dispatch(languageChosen(language));
    applyLanguage(language);
  }

  return { language: i18n.language, chooseLanguage };
}
