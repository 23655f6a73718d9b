import { createContext, type ReactNode, useContext, useEffect, useRef, useState } from "react";
import { type ScrollView, View } from "react-native";

import { focusInside } from "../keyboard/focus";
import { Column } from "./Column";

const FaultyFields = createContext<Set<View> | null>(null);

/** A ref for a field's view, by which its form finds it while it shows an error. */
export function useFieldRef(isFaulty: boolean) {
  const faultyFields = useContext(FaultyFields);
  const ref = useRef<View>(null);
  useEffect(() => {
    const field = ref.current;
    if (!isFaulty || !field) return;
    faultyFields?.add(field);
    return () => void faultyFields?.delete(field);
  }, [faultyFields, isFaulty]);
  return ref;
}

const placeIn = (form: View, field: View) =>
  new Promise<{ field: View; top: number }>((resolve) =>
    field.measureLayout(form, (_, top) => resolve({ field, top })),
  );

/** A form's scrolling content. Each time it is refused, it goes to its first error. */
export function FormColumn({ refusals, children }: { refusals: number; children: ReactNode }) {
  const [faultyFields] = useState(() => new Set<View>());
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);

  useEffect(() => {
    const form = content.current;
    if (refusals === 0 || !form) return;
    void Promise.all([...faultyFields].map((field) => placeIn(form, field))).then((places) => {
      const [first] = places.sort((a, b) => a.top - b.top);
      if (!first) return;
      focusInside(first.field);
      scroller.current?.scrollTo({ y: first.top, animated: false });
    });
  }, [faultyFields, refusals]);

  return (
    <Column ref={scroller}>
      <View ref={content} collapsable={false} className="gap-4">
        <FaultyFields value={faultyFields}>{children}</FaultyFields>
      </View>
    </Column>
  );
}
