import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs'
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native'
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack'

import type { LocalFile } from '@/gateways/types'
import type { DocumentType, Involvement, PendingKind, Role } from '@/types/api'

export type LegalTextKey = 'terms' | 'privacy' | 'cookies'

/** Every route inside a settlement names it, so that losing access can close those routes. */
interface SettlementParams {
  settlementId: string
}

interface RefusalParams {
  /** The entry of the Not saved list whose values the form starts with. */
  refusalId?: string
}

export type SettlementTabParamList = {
  SettlementHome: SettlementParams
  Stages: SettlementParams
  Tasks: SettlementParams
  Documents: SettlementParams
  PropertyQueries: SettlementParams
  Activity: SettlementParams
}

export type RootStackParamList = {
  SignIn: undefined
  Register: undefined
  ForgotPassword: { email?: string } | undefined
  /** `token` comes from a reset link; `email` is the address of a reset just requested. */
  ResetPassword: { token?: string; email?: string } | undefined

  Crash: undefined
  LegalHub: undefined
  LegalText: { textKey: LegalTextKey }

  Home: { tab?: 'settlements' | 'deadlines'; involvement?: Involvement } | undefined
  PendingItems: { kind: PendingKind }
  Notifications: undefined
  NotSaved: undefined
  Account: undefined
  ChangeEmail: undefined
  /** `code` comes from a confirmation link. */
  ConfirmEmail: { code?: string } | undefined
  ChangePassword: undefined
  NotificationSettings: undefined
  PrivacyCentre: undefined
  FormerUploads: undefined
  DeleteAccount: undefined
  LegalUpdate: undefined

  CreateSettlement: undefined
  /** `code` comes from an invite link. */
  JoinSettlement: { code: string } | undefined
  Settlement: SettlementParams & Partial<NavigatorScreenParams<SettlementTabParamList>>
  NextSteps: SettlementParams
  EditSettlement: SettlementParams
  MoveSettlementDate: SettlementParams
  Members: SettlementParams
  InviteMember: SettlementParams & { role?: Role }
  StageDetail: SettlementParams & { stageId: string }
  TaskDetail: SettlementParams & { taskId: string }
  /** Edits `taskId`, or creates a task when it is omitted. */
  TaskForm: SettlementParams & RefusalParams & { taskId?: string }
  AddChecklist: SettlementParams
  DocumentDetail: SettlementParams & { documentId: string }
  EditDocument: SettlementParams & { documentId: string }
  UploadDocument: SettlementParams & {
    /** The document that gets a new version. */
    documentId?: string
    /** The document request to complete. */
    requestId?: string
    /** The type that the form starts with. */
    type?: DocumentType
    /** The result of `DocumentCamera`. */
    pages?: LocalFile[]
  }
  DocumentCamera: SettlementParams & {
    /** The pages that the form already has. */
    pages: LocalFile[]
    /** The page that the first photo replaces. */
    retakeIndex?: number
  }
  DocumentViewer: SettlementParams & { documentId: string; version: number; title: string }
  RequestDocument: SettlementParams & RefusalParams
  NewPropertyQuery: SettlementParams
  PropertyQueryThread: SettlementParams & { queryId: string }
}

export type RootNavigation = NativeStackNavigationProp<RootStackParamList>

export type RootScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>

export type SettlementTabProps<Name extends keyof SettlementTabParamList> = CompositeScreenProps<
  BottomTabScreenProps<SettlementTabParamList, Name>,
  RootScreenProps<'Settlement'>
>
