<resources>
    <color name="navy">#0D2647</color>
    <color name="gold_deep">#C47F00</color>
</resources>
