import Building from 'lucide-react-native/icons/building';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { User } from '../../../shared/api';
import { StoredImage } from '../../../shared/files';
import { Icon, Text } from '../../../shared/ui';

/** The uploaded logo, or else the company's initials. */
export function CompanyLogo({ user }: { user: User }) {
  const { t } = useTranslation('settings');
  if (user.logo_file_id) {
    return (
      <StoredImage
        fileId={user.logo_file_id}
        label={t('logo.title')}
        resizeMode="contain"
        // White in both themes, like the PDF page behind a transparent logo.
        className="size-14 rounded-button border border-border !bg-primary-foreground"
      />
    );
  }
  return (
    <View aria-hidden className="size-14 items-center justify-center rounded-button bg-info-fill">
      {user.company_name ? (
        <Text variant="heading" color="info" allowFontScaling={false}>
          {getInitials(user.company_name)}
        </Text>
      ) : (
        <Icon icon={Building} color="info" size={24} />
      )}
    </View>
  );
}

function getInitials(name: string): string {
  const words = name.split(/[\s&]+/).filter(Boolean);
  return words
    .slice(0, 2)
    .map(([initial]) => initial.toUpperCase())
    .join('');
}
