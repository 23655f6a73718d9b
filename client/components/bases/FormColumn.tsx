import { createContext, type ReactNode, useContext, useEffect, useRef, useState } from "react";
import { Keyboard, type ScrollView, View } from "react-native";

import { focusInside } from "../keyboard/focus";
import { ScrollColumn } from "./ScrollColumn";

const InvalidFields = createContext<Set<View> | null>(null);

/** Registers an invalid field with its form, so that the form can scroll to it. */
export function useFieldRef(isInvalid: boolean) {
  const invalidFields = useContext(InvalidFields);
  const ref = useRef<View>(null);
  useEffect(() => {
    const field = ref.current;
    if (!isInvalid || !field) return;
    invalidFields?.add(field);
    return () => void invalidFields?.delete(field);
  }, [invalidFields, isInvalid]);
  return ref;
}

const placeIn = (form: View, field: View) =>
  new Promise<{ field: View; top: number }>((resolve) =>
    field.measureLayout(form, (_, top) => resolve({ field, top })),
  );

/** Fields that take no input while they are locked, so that what they show is what is being sent. */
export function LockedFields({ isLocked, children }: { isLocked: boolean; children: ReactNode }) {
  useEffect(() => {
    if (isLocked) Keyboard.dismiss();
  }, [isLocked]);
  return (
    <View
      aria-hidden={isLocked}
      pointerEvents={isLocked ? "none" : "auto"}
      // For the web's keyboard. React Native's types lack the attribute.
      {...{ inert: isLocked }}
      className="gap-4"
      style={{ opacity: isLocked ? 0.5 : 1 }}
    >
      {children}
    </View>
  );
}

interface FormColumnProps {
  failedSubmits: number;
  className?: string;
  children: ReactNode;
}

/** A form's scrolling content. After each failed submit, it scrolls to the first invalid field. */
export function FormColumn({ failedSubmits, className, children }: FormColumnProps) {
  const [invalidFields] = useState(() => new Set<View>());
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);

  useEffect(() => {
    const form = content.current;
    if (failedSubmits === 0 || !form) return;
    void Promise.all([...invalidFields].map((field) => placeIn(form, field))).then((places) => {
      const [first] = places.sort((a, b) => a.top - b.top);
      if (!first) return;
      focusInside(first.field);
      scroller.current?.scrollTo({ y: first.top, animated: false });
    });
  }, [invalidFields, failedSubmits]);

  return (
    <ScrollColumn ref={scroller} className={className}>
      <View ref={content} collapsable={false} className="gap-4">
        <InvalidFields value={invalidFields}>{children}</InvalidFields>
      </View>
    </ScrollColumn>
  );
}
