import { getUser, updateUser } from '../controllers/account.js'
import { changePassword } from '../controllers/passwords.js'
import { changePasswordSchema, updateUserSchema, userSchema } from '../schemas/account.js'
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
]
