import { getUser, updateUser } from '../controllers/account.js'
import {
  cancelEmailChange,
  changeEmail,
  confirmEmail,
  resendEmailConfirmation,
} from '../controllers/emailAddress.js'
import { changePassword } from '../controllers/passwords.js'
import {
  changeEmailSchema,
  changePasswordSchema,
  confirmEmailSchema,
  updateUserSchema,
  userSchema,
} from '../schemas/account.js'
import { defineRoute, type Route } from './defineRoute.js'

export const accountRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/me',
    operationId: 'getUser',
    summary: 'Get the account',
    response: userSchema,
    handle: getUser,
  }),
  defineRoute({
    method: 'patch',
    path: '/me',
    operationId: 'updateUser',
    summary: 'Change the display name or notification settings',
    body: updateUserSchema,
    response: userSchema,
    handle: (context, { body }) => updateUser(context, body),
  }),
  defineRoute({
    method: 'post',
    path: '/me/password',
    operationId: 'changePassword',
    summary: 'Change the password and end other sessions',
    body: changePasswordSchema,
    handle: (context, { body }) => changePassword(context, body),
  }),
  defineRoute({
    method: 'post',
    path: '/me/email',
    operationId: 'changeEmail',
    summary: 'Replace an unconfirmed address, or set pendingEmail, and send a confirmation',
    body: changeEmailSchema,
    response: userSchema,
    handle: (context, { body }) => changeEmail(context, body),
  }),
  defineRoute({
    method: 'delete',
    path: '/me/email/pending',
    operationId: 'cancelEmailChange',
    summary: 'Clear pendingEmail',
    response: userSchema,
    handle: cancelEmailChange,
  }),
  defineRoute({
    method: 'post',
    path: '/me/email/resend',
    operationId: 'resendEmailConfirmation',
    summary: 'Email the code again to the address that awaits confirmation',
    handle: resendEmailConfirmation,
  }),
  defineRoute({
    method: 'post',
    path: '/me/email/confirm',
    operationId: 'confirmEmail',
    summary: 'Confirm the address that awaits confirmation, if any',
    body: confirmEmailSchema,
    response: userSchema,
    handle: (context, { body }) => confirmEmail(context, body.code),
  }),
]
