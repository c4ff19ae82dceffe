<resources>
    <color name="action">#5CCBDB</color>
</resources>
