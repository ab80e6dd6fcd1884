<resources>
    <color name="primary">#C2410C</color>
    <color name="background">#F5F8FC</color>
</resources>
