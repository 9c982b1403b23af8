import type { ReactElement } from 'react'
import { FormProvider, useWatch } from 'react-hook-form'
import type { TextInputProps } from 'react-native'

import { FilterChips } from '@/components/form/FilterChips'
import { TextField } from '@/components/form/TextField'
import { FootNote } from '@/components/FootNote'
import { FormScreen } from '@/components/layout/FormScreen'
import { Section } from '@/components/layout/Section'
import { useUser } from '@/context/SessionContext'
import { translate } from '@/lang/i18n'
import { listVacantRoles } from '@/screens/members/memberLookup'
import { AssigneeTiles } from '@/screens/tasks/AssigneeTiles'
import { DueFields } from '@/screens/tasks/DueFields'
import { InstructionsField } from '@/screens/tasks/InstructionsField'
import { PrivacyField } from '@/screens/tasks/PrivacyField'
import { ReminderPlanNotice } from '@/screens/tasks/ReminderPlanNotice'
import { TaskFormFooter } from '@/screens/tasks/TaskFormFooter'
import { listTitleSuggestions } from '@/screens/tasks/titleSuggestions'
import { useTaskForm } from '@/screens/tasks/useTaskForm'
import { toAssignment } from '@/screens/tasks/vacantRoles'
import type { Settlement, Task } from '@/types/api'
import { buildTextRules, characterLimits } from '@/utils/validation'

interface TaskFormProps {
  settlement: Settlement
  /** Omit it to create a task. */
  task?: Task
  refusalId?: string
}

const CREATABLE_KINDS = ['General', 'Inspection'] as const

const MAX_SINGLE_LINE_LENGTH = 32

/** Saved text that is too long for one line is edited in a taller field. */
const getInputProps = (
  savedText?: string | null,
): Pick<TextInputProps, 'multiline' | 'autoCapitalize' | 'enterKeyHint' | 'submitBehavior'> => ({
  multiline: (savedText?.length ?? 0) > MAX_SINGLE_LINE_LENGTH,
  autoCapitalize: 'sentences',
  enterKeyHint: 'done',
  submitBehavior: 'blurAndSubmit',
})

export const TaskForm = ({ settlement, task, refusalId }: TaskFormProps): ReactElement => {
  const { form, refusal, submitForm } = useTaskForm(settlement.id, task, refusalId)
  const { control, setValue } = form
  const { dirtyFields, defaultValues } = form.formState
  const [kind, title, assigneeId] = useWatch({ control, name: ['kind', 'title', 'assigneeId'] })

  const holderId = toAssignment(assigneeId, useUser().id).assigneeId
  const assignee = settlement.members.find(({ userId }) => userId === holderId)
  const startsNewReminders = !task || dirtyFields.date || dirtyFields.time || dirtyFields.assigneeId
  const submitLabel = translate(task ? 'tasks.form.save' : 'tasks.form.create')

  return (
    <FormProvider {...form}>
      <FormScreen
        footer={<TaskFormFooter label={submitLabel} refusal={refusal} onPress={submitForm} />}
      >
        {!task && settlement.permissions.canCreateInspection && (
          <FilterChips
            options={CREATABLE_KINDS.map((value) => ({
              value,
              label: translate(`tasks.kinds.${value}`),
            }))}
            value={kind}
            onChange={(value) => setValue('kind', value)}
          />
        )}
        <TextField
          control={control}
          name="title"
          label={translate('tasks.form.title')}
          rules={buildTextRules({
            requiredMessage: translate('tasks.form.titleRequired'),
            maxCharacters: characterLimits.title,
          })}
          {...getInputProps(defaultValues?.title)}
        />
        {!task && (
          <FilterChips
            options={listTitleSuggestions(settlement.role, kind).map((label) => ({
              value: label,
              label,
            }))}
            value={title}
            onChange={(value) =>
              setValue('title', value, { shouldDirty: true, shouldValidate: true })
            }
          />
        )}
        <InstructionsField />
        {(!task || task.permissions.canReassign) && (
          <AssigneeTiles
            members={settlement.members}
            vacantRoles={task ? [] : listVacantRoles(settlement.members)}
            value={assigneeId}
            onChange={(value) => setValue('assigneeId', value, { shouldDirty: true })}
          />
        )}
        {!task || task.permissions.canMove ? (
          <Section title={translate('tasks.form.due')}>
            <DueFields settlementId={settlement.id} savedDueAt={task?.dueAt} />
          </Section>
        ) : (
          <FootNote icon="info-outline" text={translate('tasks.form.cannotMove')} />
        )}
        {kind === 'Inspection' && (
          <TextField
            control={control}
            name="location"
            label={translate('tasks.form.location')}
            rules={buildTextRules({ maxCharacters: characterLimits.note })}
            {...getInputProps(defaultValues?.location)}
          />
        )}
        {assignee && startsNewReminders && (
          <ReminderPlanNotice
            settlementId={settlement.id}
            kind={kind}
            assigneeId={holderId}
            task={task}
          />
        )}
        <PrivacyField settlement={settlement} task={task} />
      </FormScreen>
    </FormProvider>
  )
}
