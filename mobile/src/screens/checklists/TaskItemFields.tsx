import type { ReactElement } from 'react'
import { useFormContext, useWatch } from 'react-hook-form'

import { SelectField } from '@/components/form/SelectField'
import { TextField } from '@/components/form/TextField'
import { translate } from '@/lang/i18n'
import { DueRuleFields } from '@/screens/checklists/DueRuleFields'
import { checklistLimits, type ItemValues } from '@/screens/checklists/itemValues'
import { DocumentTypeField } from '@/screens/documents/DocumentTypeField'
import { listRoleMembers } from '@/screens/members/memberLookup'
import { ROLES } from '@/screens/members/roles'
import { PrivacySwitch } from '@/screens/tasks/PrivacySwitch'
import { listPrivateRoles } from '@/screens/tasks/privateRoles'
import { TaskVisibilityNote } from '@/screens/tasks/TaskVisibilityNote'
import { describeVacantRole } from '@/screens/tasks/vacantRoles'
import type { Role, Settlement } from '@/types/api'
import { buildTextRules, characterLimits } from '@/utils/validation'

interface TaskItemFieldsProps {
  settlement: Settlement
}

/** The server gives another role's item to its longest-standing member, who is listed first. */
const describeAssignee = ({ members, role: ownRole }: Settlement, role: Role): string =>
  role === ownRole
    ? translate('common.you')
    : (listRoleMembers(members, role)[0]?.displayName ?? describeVacantRole(role, 'note'))

/** The enclosing form's fields for every kind of item but a stage date. */
export const TaskItemFields = ({ settlement }: TaskItemFieldsProps): ReactElement => {
  const { control } = useFormContext<ItemValues>()
  const [kind, role] = useWatch({ control, name: ['kind', 'role'] })
  const visibleRoles = listPrivateRoles(settlement, role)

  return (
    <>
      <TextField
        control={control}
        name="title"
        label={translate('tasks.form.title')}
        rules={buildTextRules({
          requiredMessage: translate('tasks.form.titleRequired'),
          maxCharacters: characterLimits.title,
        })}
        autoCapitalize="sentences"
      />
      {kind === 'DocumentRequest' && <DocumentTypeField />}
      <SelectField
        control={control}
        name="role"
        label={translate('checklists.item.role')}
        options={ROLES.map((value) => ({
          value,
          label: translate(`common.roles.${value}`),
          subtitle: describeAssignee(settlement, value),
        }))}
      />
      <DueRuleFields />
      <TextField
        control={control}
        name="description"
        label={translate('tasks.form.instructions')}
        rules={buildTextRules({ maxCharacters: checklistLimits.descriptionLength })}
        autoCapitalize="sentences"
        multiline
      />
      {kind === 'DocumentRequest' ? (
        <TaskVisibilityNote task={{ kind, isPrivate: true, visibleRoles }} />
      ) : (
        <PrivacySwitch visibleRoles={visibleRoles} />
      )}
    </>
  )
}
