import { zodResolver } from "@hookform/resolvers/zod";
import { useMutation } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { useState } from "react";
import { Controller, useForm } from "react-hook-form";
import { StyleSheet, View } from "react-native";

import {
  credentialsSchema,
  emailSchema,
  MIN_PASSWORD_LENGTH,
  registrationSchema,
} from "../../../api/accounts";
import { AppText } from "../../components/AppText";
import { Button } from "../../components/Button";
import { Card } from "../../components/Card";
import { Icon } from "../../components/Icon";
import { Section } from "../../components/Section";
import { TextField } from "../../components/TextField";
import { Touchable } from "../../components/Touchable";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import { useServices } from "../../hooks/useServices";
import { MIN_TARGET_SIZE } from "../../styles/theme";
import { getErrorMessage } from "./errorMessages";

type FormMode = "signIn" | "register";

interface AccountFormProps {
  /** Applies until the user chooses a mode. */
  defaultMode: FormMode;
  defaultEmail: string;
}

interface FormMessage {
  text: string;
  color: "text" | "destructive";
}

export function AccountForm({ defaultMode, defaultEmail }: AccountFormProps): ReactNode {
  const { account } = useServices().keep;
  const [chosenMode, setChosenMode] = useState<FormMode | null>(null);
  const [isPasswordVisible, setPasswordVisible] = useState(false);
  const [message, setMessage] = useState<FormMessage | null>(null);
  const isRegistering = (chosenMode ?? defaultMode) === "register";
  const { control, handleSubmit, trigger, getValues, setFocus, clearErrors } = useForm({
    resolver: zodResolver(isRegistering ? registrationSchema : credentialsSchema),
    defaultValues: { email: defaultEmail, password: "" },
  });

  useAnnouncement(message?.text);

  const mutationOptions = {
    onMutate: (): void => setMessage(null),
    onError: (error: Error): void =>
      setMessage({ text: getErrorMessage(error), color: "destructive" }),
    // The mutation cache would otherwise hold the password for minutes.
    gcTime: 0,
  };
  const submission = useMutation({
    ...mutationOptions,
    mutationFn: isRegistering ? account.registerAccount : account.signIn,
  });
  const passwordReset = useMutation({
    ...mutationOptions,
    mutationFn: account.requestPasswordReset,
    onSuccess: (_result, email) =>
      setMessage({
        text: `If ${email} has an account, a link to reset its password is on its way.`,
        color: "text",
      }),
  });

  const submitForm = handleSubmit((credentials) => {
    if (!submission.isPending) submission.mutate(credentials);
  });

  async function requestPasswordReset(): Promise<void> {
    clearErrors("password");
    if (await trigger("email", { shouldFocus: true }))
      passwordReset.mutate(emailSchema.parse(getValues("email")));
  }

  function toggleMode(): void {
    setChosenMode(isRegistering ? "signIn" : "register");
    setMessage(null);
    clearErrors();
  }

  return (
    <Section title={isRegistering ? "New account" : "Your account"}>
      <Card>
        <Controller
          control={control}
          name="email"
          render={({ field: { ref, value, onChange, onBlur }, fieldState }) => (
            <TextField
              label="Email"
              ref={ref}
              value={value}
              onChangeText={onChange}
              onBlur={onBlur}
              errorMessage={fieldState.error?.message}
              inputMode="email"
              autoComplete="email"
              textContentType="username"
              autoCapitalize="none"
              autoCorrect={false}
              enterKeyHint="next"
              submitBehavior="submit"
              onSubmitEditing={() => setFocus("password")}
            />
          )}
        />
        <Controller
          control={control}
          name="password"
          render={({ field: { ref, value, onChange, onBlur }, fieldState }) => (
            <TextField
              label={
                isRegistering ? `Password (${MIN_PASSWORD_LENGTH} or more characters)` : "Password"
              }
              ref={ref}
              value={value}
              onChangeText={onChange}
              onBlur={onBlur}
              errorMessage={fieldState.error?.message}
              secureTextEntry={!isPasswordVisible}
              autoComplete={isRegistering ? "new-password" : "current-password"}
              autoCapitalize="none"
              autoCorrect={false}
              enterKeyHint="go"
              onSubmitEditing={() => void submitForm()}
              accessory={
                <Touchable
                  label={isPasswordVisible ? "Hide password" : "Show password"}
                  onPress={() => setPasswordVisible(!isPasswordVisible)}
                  style={styles.visibilityToggle}
                >
                  <Icon name={isPasswordVisible ? "eye-slash" : "eye"} size={20} />
                </Touchable>
              }
            />
          )}
        />
        {message !== null && (
          <AppText variant="small" color={message.color} aria-live="polite">
            {message.text}
          </AppText>
        )}
        <Button
          label={isRegistering ? "Create account" : "Sign in"}
          isBusy={submission.isPending}
          onPress={() => void submitForm()}
          style={styles.submitButton}
        />
        <View style={styles.links}>
          <Button
            variant="plain"
            label={isRegistering ? "I already have an account" : "Create an account"}
            onPress={toggleMode}
          />
          {!isRegistering && (
            <Button
              variant="plain"
              label="Forgot password"
              isBusy={passwordReset.isPending}
              onPress={() => void requestPasswordReset()}
            />
          )}
        </View>
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  visibilityToggle: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    alignItems: "center",
    justifyContent: "center",
  },
  submitButton: { marginTop: 4 },
  links: { flexDirection: "row", flexWrap: "wrap", justifyContent: "center", marginVertical: -8 },
});
